"""How far a class has come in each piece of work. Only its current students count."""

from sqlalchemy import (
    CTE,
    ColumnElement,
    Double,
    Numeric,
    SQLColumnExpression,
    any_,
    cast,
    func,
    literal_column,
    select,
    true,
    union,
    union_all,
)

from rabiang.assignments.models import Submission, SubmissionStatus, SubmissionTotals
from rabiang.classes.models import ClassMember, ClassMemberRemoval, ClassRole
from rabiang.classes.parameters import CLASS_ID
from rabiang.classes.roster import SELECT_MEMBER_IDS
from rabiang.classwork.entered_exams import IS_FILLED_EXAM_CELL
from rabiang.classwork.sources import NULL_INTEGER
from rabiang.content.models import ContentProgress, LessonAssignment
from rabiang.core.pagination import AnySelect
from rabiang.exams.models import ClassExam, ExamAttempt
from rabiang.gradebook.models import EnteredScore

ZERO: ColumnElement[int] = literal_column("0")
ROSTER = SELECT_MEMBER_IDS[ClassRole.STUDENT].cte("roster")
ROSTER_IDS = select(ROSTER.c.user_id)
STUDENT_COUNT = select(func.count()).select_from(ROSTER).correlate(None).scalar_subquery()
# Everyone who may have a submission in the class without being on its roster.
FORMER_STUDENTS = (
    union(
        *(
            select(model.user_id).where(
                model.class_id == CLASS_ID, model.user_id.not_in(ROSTER_IDS)
            )
            for model in (ClassMember, ClassMemberRemoval)
        )
    )
    .cte("former_students")
    .prefix_with("MATERIALIZED")
)
# LIMIT forces one index probe for each former student, instead of a scan of the whole class.
FORMER_SUBMISSION = (
    select(Submission.status, Submission.score)
    .where(
        Submission.assignment_id == SubmissionTotals.assignment_id,
        Submission.student_id == FORMER_STUDENTS.c.user_id,
    )
    .correlate_except(Submission)
    .limit(literal_column("1"))
    .lateral("former_submission")
)


def select_assignment_counts(work_ids: ColumnElement[bool]) -> AnySelect:
    """The stored totals, less the submissions of former students."""
    former = (
        select(
            *(
                func.count().filter(FORMER_SUBMISSION.c.status == status).label(status.value)
                for status in SubmissionStatus
                if status is not SubmissionStatus.UNSUBMITTED
            ),
            func.sum(FORMER_SUBMISSION.c.score).label("score_sum"),
        )
        .join_from(FORMER_STUDENTS, FORMER_SUBMISSION, true())
        .lateral("former")
    )

    def subtract_former(total: SQLColumnExpression[int], name: str) -> ColumnElement[int]:
        return total - func.coalesce(former.c[name], ZERO)

    graded_count = subtract_former(SubmissionTotals.graded_count, "graded")
    score_sum = cast(subtract_former(SubmissionTotals.score_sum, "score_sum"), Numeric)
    return (
        select(
            SubmissionTotals.assignment_id.label("work_id"),
            (graded_count + subtract_former(SubmissionTotals.excused_count, "excused")).label(
                "done"
            ),
            subtract_former(SubmissionTotals.submitted_count, "submitted").label("waiting"),
            subtract_former(SubmissionTotals.returned_count, "returned").label("returned"),
            (score_sum / func.nullif(graded_count, ZERO)).label("average_score"),
        )
        .join_from(SubmissionTotals, former, true())
        .where(SubmissionTotals.assignment_id == work_ids)
    )


def select_exam_counts(work_ids: ColumnElement[bool]) -> AnySelect:
    """A score or an excusal in the gradebook counts as done. The average is of attempts only."""
    results = union_all(
        select(ExamAttempt.class_exam_id, ExamAttempt.student_id, ExamAttempt.score).where(
            ExamAttempt.class_exam_id == work_ids, ExamAttempt.finished_at.is_not(None)
        ),
        select(ClassExam.id, EnteredScore.student_id, NULL_INTEGER).where(
            ClassExam.id == work_ids, IS_FILLED_EXAM_CELL
        ),
    ).subquery()
    best_results = (
        select(results.c.class_exam_id, func.max(results.c.score).label("score"))
        .where(results.c.student_id.in_(ROSTER_IDS))
        .group_by(results.c.class_exam_id, results.c.student_id)
        .subquery()
    )
    return select(
        best_results.c.class_exam_id, func.count(), ZERO, ZERO, func.avg(best_results.c.score)
    ).group_by(best_results.c.class_exam_id)


def select_lesson_counts(work_ids: ColumnElement[bool]) -> AnySelect:
    return (
        select(LessonAssignment.id, func.count(), ZERO, ZERO, NULL_INTEGER)
        .join(ContentProgress, ContentProgress.item_id == LessonAssignment.item_id)
        .where(
            LessonAssignment.id == work_ids,
            ContentProgress.finished_at.is_not(None),
            ContentProgress.user_id.in_(ROSTER_IDS),
        )
        .group_by(LessonAssignment.id)
    )


def select_with_progress(page: CTE) -> AnySelect:
    """The rows of `page` with the fields of `ClassworkProgress`. Takes `org_id` and `class_id`."""
    work_ids = any_(func.array(select(page.c.id).correlate(None).scalar_subquery()))
    # Unless it is materialized, PostgreSQL may count again for each row of the page.
    counts = (
        union_all(
            select_assignment_counts(work_ids),
            select_exam_counts(work_ids),
            select_lesson_counts(work_ids),
        )
        .cte("counts")
        .prefix_with("MATERIALIZED")
    )
    done, waiting, returned = (
        func.coalesce(counts.c[name], ZERO) for name in ("done", "waiting", "returned")
    )
    return select(
        page,
        STUDENT_COUNT.label("student_count"),
        done.label("done_count"),
        waiting.label("waiting_count"),
        returned.label("returned_count"),
        (STUDENT_COUNT - done - waiting - returned).label("unsubmitted_count"),
        cast(func.round(counts.c.average_score, 1), Double).label("average_score"),
    ).outerjoin_from(page, counts, counts.c.work_id == page.c.id)
