"""Usage: python3 -B test/python/test_runner.py"""

import json
import pathlib
import sys
import tempfile
import types
import unittest

sys.path.insert(0, str(pathlib.Path(__file__).resolve().parents[2] / "android/app/src/main/python"))

import tapwren_runner


class RunnerTest(unittest.TestCase):
    def run_script(self, source, **variables):
        self.printed_texts = []
        output = types.SimpleNamespace(appendText=self.printed_texts.append)
        response_json = tapwren_runner.run_script(source, json.dumps(variables), tempfile.gettempdir(), output)
        return response_json and json.loads(response_json)

    def test_reports_only_changed_variables(self):
        response = self.run_script("variables['items'].append('ї')", items=[1], count=2)
        self.assertEqual(response["changedVariables"], {"items": [1, "ї"]})

    def test_reports_deleted_variables(self):
        self.assertEqual(self.run_script("del variables['count']", count=2)["deletedNames"], ["count"])

    def test_converts_the_result_to_json_types(self):
        response = self.run_script("import datetime\nresult = (2**64, {1}, datetime.date(2026, 1, 2))")
        self.assertEqual(response["result"], ["18446744073709551616", [1], "2026-01-02"])

    def test_refuses_a_result_that_is_not_a_number(self):
        self.assertIn("nan cannot be stored", self.run_script("result = float('nan')")["error"]["message"])

    def test_captures_stdout_and_stderr(self):
        self.run_script("import sys\nprint('a')\nprint('b', file=sys.stderr)")
        self.assertEqual("".join(self.printed_texts), "a\nb\n")

    def test_syntax_error_has_its_line(self):
        self.assertEqual(self.run_script("x = 1\nif x\n  pass")["error"]["line"], 2)

    def test_library_error_has_the_calling_line(self):
        self.assertEqual(self.run_script("import json\n\njson.loads('{')")["error"]["line"], 3)

    def test_deep_recursion_is_an_error(self):
        self.assertIn("RecursionError", self.run_script("def f(): f()\nf()")["error"]["message"])

    def test_exit_code_zero_keeps_the_result(self):
        self.assertEqual(self.run_script("import sys\nresult = 1\nsys.exit()")["result"], 1)

    def test_other_exit_code_is_an_error(self):
        self.assertEqual(self.run_script("raise SystemExit(3)")["error"]["message"], "SystemExit: 3")

    def test_failed_allocation_returns_none(self):
        self.assertIsNone(self.run_script("bytearray(2**60)"))


if __name__ == "__main__":
    unittest.main()
