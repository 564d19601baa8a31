import pytest

from rabiang.exams.importing.service import build_import_preview


@pytest.fixture(scope="session")
def preview():
    def build_preview(content, file_name="paper.txt"):
        content_bytes = content.encode() if isinstance(content, str) else content
        return build_import_preview(content_bytes, file_name)

    return build_preview


@pytest.fixture(scope="session")
def read_questions(preview):
    def read_content(content, file_name="paper.txt"):
        questions = preview(content, file_name).questions
        return [(question.q, question.choices, question.answer_index) for question in questions]

    return read_content


@pytest.fixture(scope="session")
def read_problems(preview):
    def read_content(content, file_name="paper.txt"):
        return [
            (problem.line_number, problem.code) for problem in preview(content, file_name).errors
        ]

    return read_content
