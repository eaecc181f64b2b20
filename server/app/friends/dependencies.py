from typing import Annotated

from fastapi import Depends

from app.auth.dependencies import CurrentUser
from app.errors import ApiError
from app.users.models import User


async def get_named_user(user: CurrentUser) -> User:
    if user.username is None:
        raise ApiError(403, "username_required", "the account must have a username")
    return user


# For actions that other users see.
NamedUser = Annotated[User, Depends(get_named_user)]
