"""The bound parameters of the prebuilt statements about classes, and their values."""

from sqlalchemy import DateTime, Uuid, bindparam

from rabiang.classes.models import SchoolClass

ORG_ID = bindparam("org_id", type_=Uuid)
CLASS_ID = bindparam("class_id", type_=Uuid)
TERM_ID = bindparam("term_id", type_=Uuid)
STUDENT_ID = bindparam("student_id", type_=Uuid)
NOW = bindparam("now", type_=DateTime(timezone=True))

Parameters = dict[str, object]


def get_class_parameters(school_class: SchoolClass) -> Parameters:
    return {
        "org_id": school_class.org_id,
        "class_id": school_class.id,
        "term_id": school_class.term_id,
    }
