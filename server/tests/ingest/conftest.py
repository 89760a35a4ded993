from functools import partial

import pytest

from tests.ingest.factories import post_key, post_records


@pytest.fixture
def key(client):
    """A key of `zone` for the customs source."""
    return post_key(client).json()


@pytest.fixture
def send_records(anonymous_client, key):
    return partial(post_records, anonymous_client, key)
