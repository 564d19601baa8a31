"""The 55 standards of the core curriculum. docs/lesson-content.md gives the file's provenance."""

import csv
import re
from pathlib import Path
from typing import Annotated

from pydantic import AfterValidator, Field
from pydantic_core import PydanticCustomError

from rabiang.content.errors import ContentErrorCode
from rabiang.core.curriculum import LearningArea
from rabiang.core.schemas import ApiModel
from rabiang.core.text import THAI_DIGITS

STANDARDS_PATH = Path(__file__).with_name("curriculum_standards.csv")
STANDARD_CODE = re.compile(r"([ทควสพศงต])\s*\.?\s*(\d)\s*\.\s*(\d)")
LEARNING_AREAS_BY_LETTER = {
    "ท": LearningArea.THAI,
    "ค": LearningArea.MATHEMATICS,
    "ว": LearningArea.SCIENCE,
    "ส": LearningArea.SOCIAL_STUDIES,
    "พ": LearningArea.HEALTH,
    "ศ": LearningArea.ARTS,
    "ง": LearningArea.OCCUPATIONS,
    "ต": LearningArea.FOREIGN_LANGUAGES,
}


class CurriculumStandard(ApiModel):
    code: str = Field(description="Such as ค 2.2")
    learning_area: LearningArea
    strand_code: str = Field(description="Such as ค 2")
    strand_th: str
    strand_en: str
    label_th: str


def read_standards() -> dict[str, CurriculumStandard]:
    with STANDARDS_PATH.open(encoding="utf-8", newline="") as file:
        return {
            row["standard_code"]: CurriculumStandard(
                code=row["standard_code"],
                learning_area=LEARNING_AREAS_BY_LETTER[row["area_letter"]],
                strand_code=f"{row['area_letter']} {row['strand_number']}",
                strand_th=row["strand_th"],
                strand_en=row["strand_en"],
                label_th=row["short_label_th"],
            )
            for row in csv.DictReader(file)
        }


STANDARDS_BY_CODE = read_standards()


def find_standard(text: str) -> CurriculumStandard | None:
    """Return the standard that `text` starts with, whatever its spacing and digits."""
    match = STANDARD_CODE.match(text.strip().translate(THAI_DIGITS))
    return STANDARDS_BY_CODE.get(f"{match[1]} {match[2]}.{match[3]}") if match else None


def list_strand_standard_codes(strand_code: str) -> list[str]:
    standards = STANDARDS_BY_CODE.values()
    return [standard.code for standard in standards if standard.strand_code == strand_code]


def normalise_standard_code(text: str) -> str:
    standard = find_standard(text)
    if standard is None:
        raise PydanticCustomError(
            ContentErrorCode.UNKNOWN_STANDARD.value, "expected a curriculum standard code"
        )
    return standard.code


StandardCode = Annotated[str, Field(max_length=40), AfterValidator(normalise_standard_code)]
