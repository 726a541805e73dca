from enum import StrEnum


class Scope(StrEnum):
    """What a user flies or maintains. Scopes tilt the ranking between parallel rules."""

    AIRLINE = "airline"
    BUSINESS = "business"
    PRIVATE = "private"
    AERIAL_WORK = "aerial_work"
    AEROPLANE = "aeroplane"
    HELICOPTER = "helicopter"
    SAILPLANE = "sailplane"
    BALLOON = "balloon"
    DRONE = "drone"
    LIGHT_MAINTENANCE = "light_maintenance"
    LARGE_MAINTENANCE = "large_maintenance"
