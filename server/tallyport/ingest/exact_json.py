"""Reads the numbers of a JSON body as text, so that no amount passes through a float."""

import json
from collections.abc import Callable, Coroutine
from typing import Any

from fastapi import Request, Response
from fastapi.routing import APIRoute


class ExactJsonRequest(Request):
    async def json(self) -> object:
        return json.loads(await self.body(), parse_float=str, parse_int=str, parse_constant=str)


class ExactJsonRoute(APIRoute):
    def get_route_handler(self) -> Callable[[Request], Coroutine[Any, Any, Response]]:
        handle_request = super().get_route_handler()

        async def handle_exact_json_request(request: Request) -> Response:
            return await handle_request(ExactJsonRequest(request.scope, request.receive))

        return handle_exact_json_request
