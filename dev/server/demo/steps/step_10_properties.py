from liwan.core.context import CompanyContext
from liwan.properties.schemas import BuildingInput, FloorBatchInput
from liwan.properties.service import create_building

# Name, address, first level, floor count, units per floor, unit type.
BUILDINGS = {
    "KW": [
        ("Salmiya Tower", "Salem Al Mubarak St, Salmiya", 1, 3, 4, "flat"),
        ("Sharq Offices", "Ahmad Al Jaber St, Sharq", 1, 3, 3, "office"),
        ("مجمع حولي", "شارع تونس، حولي", 0, 2, 4, "shop"),
    ],
    "AE": [
        ("Creek View Residence", "Baniyas Rd, Deira, Dubai", 1, 2, 4, "flat"),
        ("برج المجاز", "كورنيش البحيرة، الشارقة", 1, 2, 2, "office"),
    ],
}


async def add_demo_data(context: CompanyContext) -> None:
    buildings = BUILDINGS[context.company.country]
    for name, address, first_level, floor_count, units_per_floor, unit_type in buildings:
        floor_batch = FloorBatchInput(
            first_level=first_level,
            floor_count=floor_count,
            units_per_floor=units_per_floor,
            unit_type=unit_type,
        )
        await create_building(
            context, BuildingInput(name=name, address=address, floor_batch=floor_batch)
        )
