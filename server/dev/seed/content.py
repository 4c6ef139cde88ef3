"""The invented people, projects and texts of the demo organisation."""

from dataclasses import dataclass

from berm.access.permissions import Role
from berm.projects.models import ProjectStatus
from berm.reports.enums import Category
from dev.seed import scenes

ORGANISATION_NAME = "Van Dijk Infra"

# By the local part of the e-mail address. Each role's own name is that role's test login.
MEMBERS = {
    "admin": ("Marieke van Dijk", Role.ADMIN),
    "manager": ("Thomas Dekker", Role.MANAGER),
    "inspector": ("Amira Haddad", Role.INSPECTOR),
    "planner": ("Sanne Visser", Role.PLANNER),
    "field": ("Joris Bakker", Role.FIELD),
    "viewer": ("Willem de Graaf", Role.VIEWER),
    "mehmet": ("Mehmet Kaya", Role.FIELD),
    "lotte": ("Lotte Smit", Role.FIELD),
    "piotr": ("Piotr Nowak", Role.FIELD),
    "ruben": ("Ruben de Wit", Role.INSPECTOR),
}


@dataclass(frozen=True)
class DemoProject:
    code: str
    name: str
    category: Category
    start_days_ago: int
    duration_days: int
    status: ProjectStatus = ProjectStatus.ACTIVE


PROJECTS = [
    DemoProject("N229", "N229 resurfacing", Category.ROAD_MAINTENANCE, 45, 120),
    DemoProject("RIO-OOST", "Sewer renewal Oost", Category.SEWERAGE, 70, 240),
    DemoProject("KR-12", "Kromme Rijn banks", Category.WATER_MANAGEMENT, 90, 123),
    DemoProject("CENTRUM", "Centre pavements", Category.PAVEMENTS, 40, 300),
    DemoProject(
        "BRUG-4", "Bridge railings", Category.BRIDGES_VIADUCTS, 60, 150, ProjectStatus.ON_HOLD
    ),
    DemoProject(
        "LED-ZUID", "LED conversion Zuid", Category.LIGHTING, 200, 198, ProjectStatus.CLOSED
    ),
]


@dataclass(frozen=True)
class WorkType:
    category: Category
    report_count: int
    scene: scenes.Scene
    # Reports are scattered around this latitude and longitude.
    centre: tuple[float, float]
    # Descriptions by the first half of the title.
    defects: dict[str, str]
    completion_note: str


WORK_TYPES = [
    WorkType(
        Category.ROAD_MAINTENANCE,
        44,
        scenes.draw_pothole,
        (52.042, 5.168),
        {
            "Deep pothole": "About 40 cm wide and 8 cm deep. Cones placed.",
            "Cracked asphalt": "Cracks over some 6 m in the wheel track. Water gets in.",
            "Frost damage": "The top layer is coming loose. Grit on the cycle lane.",
            "Sunken patch": "An old repair has settled by 4 cm. Lorries hit it hard.",
        },
        "Cut out, filled with hot asphalt and sealed.",
    ),
    WorkType(
        Category.SEWERAGE,
        30,
        scenes.draw_gully,
        (52.112, 5.160),
        {
            "Blocked gully": "Full of sand and leaves. The road floods after every shower.",
            "Sunken gully": "The frame sits 5 cm below the road. The connection may be broken.",
            "Gully cover rattles": "The grate rocks under traffic. Residents hear it at night.",
        },
        "Flushed and reset. It drains freely again.",
    ),
    WorkType(
        Category.PAVEMENTS,
        24,
        scenes.draw_pavers,
        (52.092, 5.132),
        {
            "Loose pavers": "About 2 m² rocks underfoot. A trip hazard.",
            "Missing pavers": "Four bricks are gone and the sand bed is washing out.",
            "Roots lift paving": "A 3 cm step. Wheelchairs have to use the road.",
        },
        "Relaid on a fresh sand bed and brushed in.",
    ),
    WorkType(
        Category.WATER_MANAGEMENT,
        20,
        scenes.draw_culvert,
        (52.068, 5.170),
        {
            "Culvert blocked": "Reeds and branches at the inlet. The level upstream is 20 cm up.",
            "Ditch overgrown": "Hardly any flow over about 30 m. Needs the mowing bucket.",
            "Culvert silted up": "Half of the pipe is under silt.",
        },
        "Cleared and dredged. The level is back to normal.",
    ),
    WorkType(
        Category.LIGHTING,
        13,
        scenes.draw_lamp_post,
        (52.048, 5.135),
        {
            "Lamp post leaning": "Probably hit by a van. The service door is still shut.",
            "Street light out": "Dark for three nights. The neighbouring lights work.",
        },
        "Post set upright and lamp tested.",
    ),
    WorkType(
        Category.LANDSCAPING,
        9,
        scenes.draw_verge,
        (52.068, 5.140),
        {
            "Fallen branch": "Blocks half of the cycle path. Needs a chainsaw.",
            "Storm damage": "A poplar lost a limb, and another hangs loose.",
        },
        "Sawn up and chipped. The path is swept.",
    ),
    WorkType(
        Category.BRIDGES_VIADUCTS,
        6,
        scenes.draw_bridge,
        (52.090, 5.165),
        {
            "Bridge railing bent": "Collision damage over 2 m. Fenced off for now.",
            "Railing post loose": "Two of its four anchors have rusted through.",
        },
        "Railing section replaced and painted.",
    ),
    WorkType(
        Category.CIVIL_STRUCTURES,
        4,
        scenes.draw_quay_wall,
        (52.110, 5.135),
        {
            "Crack in quay wall": "About 6 mm wide, from the coping to the waterline.",
            "Retaining wall leaks": "Sand washes out through the joint.",
        },
        "Crack injected and finished with repair mortar.",
    ),
]

LANDMARKS = [
    "at the bus stop",
    "near the school",
    "by the roundabout",
    "at the crossing",
    "near the lock",
    "by the sports park",
    "at the fort",
    "near the station",
    "by the church",
    "at the farm gate",
    "near the market",
]

# A question from the office and the crew's answer.
CONVERSATIONS = [
    ("Can you take this one first? A resident has called twice.", "Yes, I'll go there first."),
    ("Do you need traffic control here?", "Cones and a sign will do. It's quiet after nine."),
    ("Mind the cables, the utility drawing is in the van.", "Seen it. We'll dig by hand."),
    ("Is the material in stock?", "Enough for this one. Please order more for next week."),
]
REJECTION_NOTE = "On private land. Passed on to the owner."
