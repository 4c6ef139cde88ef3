from enum import StrEnum


class Category(StrEnum):
    ROAD_MAINTENANCE = "road_maintenance"
    WATER_MANAGEMENT = "water_management"
    SEWERAGE = "sewerage"
    BRIDGES_VIADUCTS = "bridges_viaducts"
    LANDSCAPING = "landscaping"
    LIGHTING = "lighting"
    PAVEMENTS = "pavements"
    CIVIL_STRUCTURES = "civil_structures"


class Priority(StrEnum):
    LOW = "low"
    NORMAL = "normal"
    HIGH = "high"
    URGENT = "urgent"


class ReportStatus(StrEnum):
    NEW = "new"
    INSPECTED = "inspected"
    PLANNED = "planned"
    IN_PROGRESS = "in_progress"
    COMPLETED = "completed"
    CLOSED = "closed"
    REJECTED = "rejected"


class PhotoStage(StrEnum):
    BEFORE = "before"
    AFTER = "after"


OPEN_STATUSES = (ReportStatus.NEW, ReportStatus.INSPECTED, ReportStatus.PLANNED)
UNFINISHED_STATUSES = (*OPEN_STATUSES, ReportStatus.IN_PROGRESS)
LOCKED_STATUSES = (ReportStatus.CLOSED, ReportStatus.REJECTED)
