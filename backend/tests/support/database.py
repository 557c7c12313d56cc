from sqlalchemy import func, select, update


async def advance_expiry(database, model, duration):
    """Simulate that `duration` has elapsed for every row of `model`."""
    await database.execute(update(model).values(expires_at=model.expires_at - duration))
    await database.commit()


async def count_rows(database, model):
    return await database.scalar(select(func.count()).select_from(model))
