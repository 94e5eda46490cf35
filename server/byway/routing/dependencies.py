from typing import Annotated

from fastapi import Depends, Request

from byway.routing.engine import RoutingEngine


async def get_routing_engine(request: Request) -> RoutingEngine:
    engine: RoutingEngine = request.app.state.routing_engine
    return engine


RoutingEngineDependency = Annotated[RoutingEngine, Depends(get_routing_engine)]
