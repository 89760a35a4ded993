"""The excerpt of a policy's body that a search result shows."""

import re
from uuid import UUID

from sqlalchemy import Integer
from sqlmodel import Session, col, func, select

from tallyport.models.policies import PolicySearchEntry

SNIPPET_LENGTH = 160
LEADING_CONTEXT_LENGTH = 20
ELLIPSIS = "…"
PARTIAL_WORD_PATTERN = re.compile(r"^[!-~]* ")


def get_snippets(
    session: Session, *, policy_ids: list[UUID], highlight_terms: list[str]
) -> dict[UUID, str]:
    match_positions = [
        func.nullif(func.strpos(PolicySearchEntry.normalized_text, term), 0)
        for term in highlight_terms
    ]
    first_match_index = func.least(None, *match_positions).cast(Integer) - 1
    rows = session.exec(
        select(PolicySearchEntry.policy_id, PolicySearchEntry.plain_body, first_match_index).where(
            col(PolicySearchEntry.policy_id).in_(policy_ids)
        )
    )
    return {policy_id: _build_snippet(body, match_index) for policy_id, body, match_index in rows}


def _build_snippet(body: str, match_index: int | None) -> str:
    """Return the text around `match_index`, or the start of `body` if no match lies in it."""
    if match_index is not None and LEADING_CONTEXT_LENGTH < match_index < len(body):
        leading_context = body[match_index - LEADING_CONTEXT_LENGTH : match_index]
        body = ELLIPSIS + PARTIAL_WORD_PATTERN.sub("", leading_context) + body[match_index:]
    return body[:SNIPPET_LENGTH] + ELLIPSIS if len(body) > SNIPPET_LENGTH else body
