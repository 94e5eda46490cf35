from dev.server.seed.riders import RidersByNickname

# Each pair is (requester, addressee).
FRIENDSHIPS = [
    ("Jordi", "Marta"),
    ("Neus", "Marta"),
    ("Pau", "Marta"),
    ("Marta", "Laia"),
    ("Jordi", "Neus"),
    ("Jordi", "Pau"),
    ("Jordi", "Oriol"),
    ("Neus", "Laia"),
    ("Neus", "Pau"),
    ("Laia", "Oriol"),
]
PENDING_REQUESTS = [("Oriol", "Marta")]


async def seed_friends(riders: RidersByNickname) -> None:
    for requester, addressee in FRIENDSHIPS + PENDING_REQUESTS:
        response = await riders[requester].put(f"/friend-requests/{riders[addressee].id}")
        response.raise_for_status()
    for requester, addressee in FRIENDSHIPS:
        response = await riders[addressee].post(f"/friend-requests/{riders[requester].id}/accept")
        response.raise_for_status()
