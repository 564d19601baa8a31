"""Spreadsheets drop leading zeros, so student IDs that differ only in those are the same ID."""

from sqlalchemy import ColumnElement, func

from rabiang.schools.models import StudentRecord


def get_student_key(student_code: str) -> str:
    return student_code.lstrip("0")


def build_student_code_filter(student_code: str) -> ColumnElement[bool]:
    return func.ltrim(StudentRecord.student_code, "0") == get_student_key(student_code)
