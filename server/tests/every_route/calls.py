from tests.every_route.account_calls import ACCOUNT_CALLS
from tests.every_route.call import ADMINISTRATOR, ANY_DEVICE, PUBLIC
from tests.every_route.entry_calls import ENTRY_CALLS
from tests.every_route.project_calls import PROJECT_CALLS

CALLS = ACCOUNT_CALLS | ENTRY_CALLS | PROJECT_CALLS
TOKEN_CALLS = {name: call for name, call in CALLS.items() if call.rule != PUBLIC}
DATA_CALLS = {name: call for name, call in TOKEN_CALLS.items() if call.rule != ANY_DEVICE}


def get_allowed_client(sample, call):
    return sample.administrator if call.rule == ADMINISTRATOR else sample.actor
