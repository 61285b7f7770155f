"""Runs the script of one Python step. It needs only the standard library."""

import contextlib
import datetime
import decimal
import io
import json
import math
import os
import traceback

SCRIPT_NAME = "<script>"
MAX_SAFE_INTEGER = 2**53 - 1


class OutputStream(io.TextIOBase):
    def __init__(self, output):
        self._output = output

    def write(self, text):
        self._output.appendText(text)
        return len(text)


def convert_value(value):
    """Returns value in the types that JSON has, without losing a digit of a long integer."""
    if isinstance(value, dict):
        return {str(key): convert_value(item) for key, item in value.items()}
    if isinstance(value, (list, tuple, set, frozenset, range)):
        return [convert_value(item) for item in value]
    if isinstance(value, (datetime.date, datetime.time)):
        return value.isoformat()
    if isinstance(value, decimal.Decimal):
        return convert_value(float(value))
    if isinstance(value, int) and abs(value) > MAX_SAFE_INTEGER:
        return str(value)
    if isinstance(value, float) and not math.isfinite(value):
        raise ValueError(f"{value} cannot be stored")
    if value is None or isinstance(value, (str, int, float)):
        return value
    raise TypeError(f"a value of type {type(value).__name__} cannot be stored")


def describe_error(error):
    if isinstance(error, SyntaxError) and error.filename == SCRIPT_NAME:
        return {"message": f"{type(error).__name__}: {error.msg}", "line": error.lineno}
    lines = [
        line for frame, line in traceback.walk_tb(error.__traceback__) if frame.f_code.co_filename == SCRIPT_NAME
    ]
    message = ": ".join(filter(None, [type(error).__name__, str(error)]))
    return {"message": message, "line": lines[-1] if lines else None}


def execute_source(source, variables):
    namespace = {"__name__": "__main__", "variables": variables}
    try:
        exec(compile(source, SCRIPT_NAME, "exec"), namespace)
    except SystemExit as exit_request:
        if exit_request.code not in (None, 0):
            raise
    return namespace.get("result")


def run_script(source, variables_json, working_directory, output):
    """Returns a ScriptResponse as JSON, or None when memory ran out. output has appendText(text)."""
    os.chdir(working_directory)
    variables = json.loads(variables_json)
    initial_json_by_name = {name: json.dumps(convert_value(value)) for name, value in variables.items()}
    stream = OutputStream(output)
    try:
        with contextlib.redirect_stdout(stream), contextlib.redirect_stderr(stream):
            result = execute_source(source, variables)
        response = {
            "result": convert_value(result),
            "changedVariables": {
                name: value
                for name, value in convert_value(variables).items()
                if json.dumps(value) != initial_json_by_name.get(name)
            },
            "deletedNames": [name for name in initial_json_by_name if name not in variables],
        }
    except MemoryError:
        return None
    except BaseException as error:
        response = {"error": describe_error(error)}
    return json.dumps(response, ensure_ascii=False, separators=(",", ":"))
