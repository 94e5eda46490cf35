from byway.notifications.models import Notification, NotificationType
from byway.push.provider import PushMessage

TITLE_AND_BODY_TEMPLATES = {
    NotificationType.FRIEND_REQUEST: ("Friend request", "{actor} wants to be your friend."),
    NotificationType.FRIEND_ACCEPTED: ("New friend", "{actor} accepted your friend request."),
    NotificationType.JOIN_REQUEST: ("{tour}", "{actor} asked to join."),
    NotificationType.JOIN_APPROVED: ("{tour}", "{actor} approved your request. You're in."),
    NotificationType.INVITATION: ("{tour}", "{actor} invited you to ride along."),
    NotificationType.CHAT: ("{tour}", "{actor}: {message}"),
    NotificationType.TOUR_STARTED: ("{tour}", "{actor} started the ride."),
    NotificationType.TOUR_CANCELLED: ("{tour}", "This tour was cancelled."),
}


def build_push_message(notification: Notification, unread_count: int) -> PushMessage:
    title_template, body_template = TITLE_AND_BODY_TEMPLATES[notification.type]
    fields = {
        "actor": notification.actor.nickname,
        "tour": notification.tour_title,
        "message": notification.message_text,
    }
    return PushMessage(
        title=title_template.format_map(fields),
        body=body_template.format_map(fields),
        data={"type": notification.type.value, "targetId": str(notification.target_id)},
        collapse_id=str(notification.id),
        unread_count=unread_count,
    )
