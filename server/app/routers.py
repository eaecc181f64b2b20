from fastapi import APIRouter
from pydantic.alias_generators import to_camel

from app.ai.router import router as ai_router
from app.auth.router import router as auth_router
from app.errors import ErrorResponse
from app.friends.router import router as friends_router
from app.health import router as health_router
from app.leagues.router import router as leagues_router
from app.live.router import router as live_router
from app.oauth.router import router as oauth_router
from app.posts.router import router as posts_router
from app.push.router import router as push_router
from app.readings.router import router as readings_router
from app.reels.router import router as reels_router
from app.speech.router import router as speech_router
from app.subscriptions.router import router as subscriptions_router
from app.sync.router import router as sync_router
from app.users.router import router as users_router

api_router = APIRouter(
    responses={"default": {"model": ErrorResponse, "description": "An error with a stable code"}},
    generate_unique_id_function=lambda route: to_camel(route.name),
)
api_router.include_router(ai_router)
api_router.include_router(auth_router)
api_router.include_router(health_router)
api_router.include_router(readings_router)
api_router.include_router(speech_router)
api_router.include_router(oauth_router)
api_router.include_router(push_router)
api_router.include_router(subscriptions_router)
api_router.include_router(reels_router)
api_router.include_router(friends_router)
api_router.include_router(leagues_router)
api_router.include_router(live_router)
api_router.include_router(posts_router)
api_router.include_router(sync_router)
api_router.include_router(users_router)
