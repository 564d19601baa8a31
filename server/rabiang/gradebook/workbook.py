"""The gradebook as spreadsheet rows. `import_layout` reads the same headers back."""

from rabiang.accounts.models import Language
from rabiang.core.curriculum import GradePart
from rabiang.files.exports import CellValue
from rabiang.gradebook.arithmetic import ResultFlag
from rabiang.gradebook.schemas import Gradebook, GradebookRow, GradeOutcome
from rabiang.gradebook.sheet import GradebookCellState

LABELS: dict[Language, dict[str, str]] = {
    Language.THAI: {
        "sheet": "คะแนน",
        "roll_number": "เลขที่",
        "student_code": "เลขประจำตัว",
        "name": "ชื่อ-สกุล",
        "total": "รวม",
        "grade": "ผลการเรียน",
        "resit": "แก้ตัว",
        "excused": "ยกเว้น",
        GradePart.BEFORE_MIDTERM: "รวมก่อนกลางภาค",
        GradePart.MIDTERM: "รวมกลางภาค",
        GradePart.AFTER_MIDTERM: "รวมหลังกลางภาค",
        GradePart.FINAL: "รวมปลายภาค",
        ResultFlag.INCOMPLETE: "ร",
        ResultFlag.LOW_ATTENDANCE: "มส",
    },
    Language.ENGLISH: {
        "sheet": "Scores",
        "roll_number": "No.",
        "student_code": "Student ID",
        "name": "Name",
        "total": "Total",
        "grade": "Grade",
        "resit": "Resit",
        "excused": "Excused",
        GradePart.BEFORE_MIDTERM: "Before midterm total",
        GradePart.MIDTERM: "Midterm total",
        GradePart.AFTER_MIDTERM: "After midterm total",
        GradePart.FINAL: "Final total",
        ResultFlag.INCOMPLETE: "ร",
        ResultFlag.LOW_ATTENDANCE: "มส",
    },
}


def list_grade_cells(outcome: GradeOutcome, labels: dict[str, str]) -> list[CellValue]:
    original = labels[outcome.flag] if outcome.flag else outcome.original_grade
    return [original, outcome.grade if outcome.has_resit else None]


def list_row_cells(row: GradebookRow, labels: dict[str, str]) -> list[CellValue]:
    return [
        row.roll_number,
        row.student_code,
        row.student.display_name,
        *(
            labels["excused"] if cell.state is GradebookCellState.EXCUSED else cell.score
            for cell in row.cells
        ),
        *(part.points for part in row.parts),
        row.mark.score,
        *list_grade_cells(row.outcome, labels),
    ]


def build_workbook_rows(
    gradebook: Gradebook, language: Language
) -> dict[str, list[list[CellValue]]]:
    labels = LABELS[language]
    weights = gradebook.weights.model_dump()
    header: list[CellValue] = [
        *(labels[name] for name in ("roll_number", "student_code", "name")),
        *(f"{item.title} ({item.max_score})" for item in gradebook.items),
        *(f"{labels[part]} ({weights[part]})" for part in GradePart),
        *(labels[name] for name in ("total", "grade", "resit")),
    ]
    return {labels["sheet"]: [header, *(list_row_cells(row, labels) for row in gradebook.rows)]}
