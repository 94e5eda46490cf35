async def post_report(reporter, target_type, target_id, **fields):
    body = {"targetType": target_type, "targetId": str(target_id), "reason": "spam"}
    return await reporter.post("/reports", json=body | fields)
