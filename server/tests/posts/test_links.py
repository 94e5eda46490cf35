async def fetch_post(viewer, post):
    return (await viewer.get(f"/posts/{post['id']}")).json()


async def fetch_reference_count(owner, course):
    return (await owner.get(f"/courses/{course['id']}")).json()["postReferenceCount"]


async def test_linked_tour_is_shown_to_rider_who_may_see_it(
    rider, other_rider, publish_post, insert_tour, create_friendship
):
    await create_friendship(rider, other_rider)
    tour = await insert_tour(rider, visibility="friends", title="Garraf bends")
    post = await publish_post(rider, tourId=str(tour.id))

    assert (await fetch_post(other_rider, post))["tour"]["title"] == "Garraf bends"


async def test_linked_tour_is_hidden_from_rider_who_may_not_see_it(
    rider, other_rider, publish_post, insert_tour
):
    tour = await insert_tour(rider, visibility="friends")
    post = await publish_post(rider, tourId=str(tour.id))

    visible_post = await fetch_post(other_rider, post)

    assert (visible_post["tourId"], visible_post["tour"]) == (None, None)


async def test_linked_tour_is_hidden_from_rider_whom_its_host_blocked(
    rider, other_rider, create_rider, publish_post, insert_tour, create_block
):
    host = await create_rider("Neus")
    post = await publish_post(rider, tourId=str((await insert_tour(host)).id))

    await create_block(host, other_rider)

    assert (await fetch_post(other_rider, post))["tour"] is None


async def test_linked_public_course_is_shown_to_other_riders(
    rider, other_rider, publish_post, create_course
):
    course = await create_course(rider, is_public=True, name="Ordal pass")
    post = await publish_post(rider, courseId=course["id"])

    assert (await fetch_post(other_rider, post))["course"]["name"] == "Ordal pass"


async def test_linked_private_course_is_hidden_from_other_riders(
    rider, other_rider, publish_post, create_course
):
    course = await create_course(rider)
    post = await publish_post(rider, courseId=course["id"])

    visible_post = await fetch_post(other_rider, post)

    assert (visible_post["courseId"], visible_post["course"]) == (None, None)


async def test_only_author_learns_of_link_to_course_that_became_private(
    rider, other_rider, create_rider, publish_post, create_course
):
    course = await create_course(other_rider, is_public=True)
    post = await publish_post(rider, courseId=course["id"])

    await other_rider.patch(f"/courses/{course['id']}", json={"isPublic": False})

    assert (await fetch_post(rider, post))["hasHiddenLink"] is True
    assert (await fetch_post(await create_rider("Neus"), post))["hasHiddenLink"] is False


async def test_author_cannot_link_inaccessible_tour(rider, other_rider, insert_tour):
    tour = await insert_tour(other_rider, visibility="invite_only")

    response = await rider.post("/posts", json={"text": "Hello", "tourId": str(tour.id)})

    assert response.status_code == 404


async def test_author_cannot_link_inaccessible_course(rider, other_rider, create_course):
    course = await create_course(other_rider)

    response = await rider.post("/posts", json={"text": "Hello", "courseId": course["id"]})

    assert response.status_code == 404


async def test_post_cannot_link_both_tour_and_course(rider, insert_tour, create_course):
    tour, course = await insert_tour(rider), await create_course(rider)

    response = await rider.post(
        "/posts", json={"text": "Hello", "tourId": str(tour.id), "courseId": course["id"]}
    )

    assert (response.status_code, response.json()["field"]) == (422, "courseId")


async def test_post_outlives_its_course(rider, publish_post, create_course):
    course = await create_course(rider)
    post = await publish_post(rider, courseId=course["id"])

    await rider.delete(f"/courses/{course['id']}")

    assert await fetch_post(rider, post) == post | {"courseId": None, "course": None}


async def test_retried_post_counts_once_in_course_score(rider, publish_post, create_course):
    course = await create_course(rider)
    post = await publish_post(rider, courseId=course["id"])

    await publish_post(rider, id=post["id"], courseId=course["id"])

    assert await fetch_reference_count(rider, course) == 1


async def test_edit_moves_reference_to_new_course(rider, publish_post, create_course):
    previous_course, next_course = await create_course(rider), await create_course(rider)
    post = await publish_post(rider, courseId=previous_course["id"])

    await rider.patch(f"/posts/{post['id']}", json={"courseId": next_course["id"]})

    assert await fetch_reference_count(rider, previous_course) == 0
    assert await fetch_reference_count(rider, next_course) == 1


async def test_deleted_post_leaves_course_score(rider, publish_post, create_course):
    course = await create_course(rider)
    post = await publish_post(rider, courseId=course["id"])

    await rider.delete(f"/posts/{post['id']}")

    assert await fetch_reference_count(rider, course) == 0


async def test_posts_of_deleted_account_leave_course_score(
    rider, other_rider, publish_post, create_course
):
    course = await create_course(rider, is_public=True)
    await publish_post(other_rider, courseId=course["id"])
    await publish_post(other_rider, courseId=course["id"])

    await other_rider.delete("/users/me")

    assert await fetch_reference_count(rider, course) == 0
