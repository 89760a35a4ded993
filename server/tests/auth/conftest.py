import pytest

from tallyport.auth.passwords import password_context
from tests.auth.factories import create_password_user, post_login

MIN_BCRYPT_ROUNDS = 4


@pytest.fixture(autouse=True, scope="package")
def reduce_bcrypt_rounds():
    configuration = password_context.to_dict()
    password_context.update(bcrypt_sha256__default_rounds=MIN_BCRYPT_ROUNDS)
    yield
    password_context.load(configuration)


@pytest.fixture
def user(session):
    return create_password_user(session)


@pytest.fixture
def tokens(anonymous_client, user):
    """The tokens of `user` after a password sign-in."""
    return post_login(anonymous_client).json()
