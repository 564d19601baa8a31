"""Vocabulary of the Basic Education Core Curriculum B.E. 2551."""

from enum import StrEnum


class Level(StrEnum):
    P1 = "P1"
    P2 = "P2"
    P3 = "P3"
    P4 = "P4"
    P5 = "P5"
    P6 = "P6"
    M1 = "M1"
    M2 = "M2"
    M3 = "M3"
    M4 = "M4"
    M5 = "M5"
    M6 = "M6"

    @property
    def is_primary(self) -> bool:
        return self.startswith("P")


class LearningArea(StrEnum):
    MATHEMATICS = "mathematics"
    SCIENCE = "science"
    THAI = "thai"
    FOREIGN_LANGUAGES = "foreignLanguages"
    SOCIAL_STUDIES = "socialStudies"
    HEALTH = "health"
    ARTS = "arts"
    OCCUPATIONS = "occupations"


class GradePart(StrEnum):
    """The four weighted parts of a class's score."""

    BEFORE_MIDTERM = "beforeMidterm"
    MIDTERM = "midterm"
    AFTER_MIDTERM = "afterMidterm"
    FINAL = "final"
