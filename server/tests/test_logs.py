import json

import pytest

from readback.logs import describe_exception

PRIVATE_TEXT = "zeppelin rendezvous"


def describe_raised_error(raise_error):
    try:
        raise_error()
    except Exception:
        return describe_exception(None, "error", {"exc_info": True})


def raise_chained_error():
    raise RuntimeError(PRIVATE_TEXT) from KeyError(PRIVATE_TEXT)


def raise_error_group():
    raise ExceptionGroup(PRIVATE_TEXT, [KeyError(PRIVATE_TEXT)])


@pytest.mark.parametrize("raise_error", [raise_chained_error, raise_error_group])
def test_cause_is_logged_without_its_message(raise_error):
    event = describe_raised_error(raise_error)

    assert [cause["error_type"] for cause in event["causes"]] == ["KeyError"]
    assert PRIVATE_TEXT not in json.dumps(event)
