from hourlay.organizations.models import DistanceUnit

DISTANCE_UNITS = {
    **dict.fromkeys(("km", "kms", "kilometers", "kilometres"), DistanceUnit.KM),
    **dict.fromkeys(("mi", "mile", "miles"), DistanceUnit.MI),
}
