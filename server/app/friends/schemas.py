from typing import Literal
from uuid import UUID

from pydantic import Field

from app.schemas import ApiModel

Relationship = Literal["self", "none", "friend", "requestSent", "requestReceived", "blocked"]


class UserSummary(ApiModel):
    id: UUID
    username: str


class PublicProfile(UserSummary):
    """Everything that one user can see of another."""

    weekly_xp: int
    streak: int
    league_tier: int
    relationship: Relationship


class FriendsOverview(ApiModel):
    ranking: list[PublicProfile] = Field(description="The user and their friends, by weekly XP.")
    received_requests: list[PublicProfile]
    sent_requests: list[PublicProfile]
    blocked_users: list[UserSummary]


class UserSearchResults(ApiModel):
    users: list[PublicProfile]
