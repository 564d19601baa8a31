from datetime import timedelta

import pytest

from rabiang.sweeps import run_sweeps
from tests.support.classes import create_class
from tests.support.content import create_item as create_lesson
from tests.support.exams import build_exam_body, build_questions, create_paper
from tests.support.files import is_downloadable, upload_image, upload_pdf
from tests.support.library import create_category, create_document
from tests.support.portal import create_item


@pytest.fixture
async def pdf(admin):
    return await upload_pdf(admin)


@pytest.fixture
async def pdf_document(admin, category_id, pdf):
    return await create_document(admin, category_id, kind="pdf", fileId=pdf["id"])


@pytest.fixture
async def image(admin):
    return await upload_image(admin)


@pytest.fixture
def image_markdown(image):
    return f"![](image:{image['id']})"


@pytest.fixture
async def article(admin, category_id, image_markdown):
    return await create_document(admin, category_id, body=image_markdown)


async def edit_document(admin, document, **fields):
    url = f"/library/documents/{document['id']}"
    (await admin.put(url, json={**document, **fields})).raise_for_status()


async def replace_pdf(admin, document):
    await edit_document(admin, document, fileId=(await upload_pdf(admin))["id"])


async def remove_images(admin, article):
    await edit_document(admin, article, body="เนื้อหา")


async def test_replaced_pdf_is_deleted(admin, pdf, pdf_document):
    await replace_pdf(admin, pdf_document)

    assert not await is_downloadable(admin, pdf)


async def test_renamed_document_keeps_its_pdf(admin, pdf, pdf_document):
    await edit_document(admin, pdf_document, title="ฉบับใหม่", fileId=pdf["id"])

    assert await is_downloadable(admin, pdf)


async def test_replaced_pdf_stays_for_a_portal_item(admin, pdf, pdf_document):
    await create_item(admin, kind="media", url=None, mediaFileId=pdf["id"])

    await replace_pdf(admin, pdf_document)

    assert await is_downloadable(admin, pdf)


@pytest.mark.parametrize(("days", "expected"), [(29, True), (31, False)])
async def test_pdf_of_a_deleted_document_stays_until_the_purge(
    runtime, clock, admin, pdf, pdf_document, days, expected
):
    await admin.delete(f"/library/documents/{pdf_document['id']}")
    clock.advance(timedelta(days=days))

    await run_sweeps(runtime)

    assert await is_downloadable(admin, pdf) is expected


async def test_deleted_category_deletes_the_files_of_its_deleted_documents(
    admin, category_id, pdf, pdf_document
):
    await admin.delete(f"/library/documents/{pdf_document['id']}")

    await admin.delete(f"/library/categories/{category_id}")

    assert not await is_downloadable(admin, pdf)


@pytest.mark.usefixtures("pdf_document")
async def test_document_moved_from_a_deleted_category_keeps_its_pdf(admin, category_id, pdf):
    target_id = await create_category(admin, "คู่มือ")

    await admin.delete(f"/library/categories/{category_id}", params={"moveToId": target_id})

    assert await is_downloadable(admin, pdf)


async def test_image_removed_from_an_article_is_deleted(admin, image, article):
    await remove_images(admin, article)

    assert not await is_downloadable(admin, image)


async def test_removed_image_stays_for_another_article(
    admin, category_id, image, image_markdown, article
):
    await create_document(admin, category_id, body=image_markdown)

    await remove_images(admin, article)

    assert await is_downloadable(admin, image)


async def test_removed_image_stays_for_a_lesson(admin, image, image_markdown, article):
    await create_lesson(admin, bodyMarkdown=image_markdown)

    await remove_images(admin, article)

    assert await is_downloadable(admin, image)


async def test_removed_image_stays_for_an_incomplete_paper(admin, image, image_markdown, article):
    await create_paper(admin, build_questions(1, q=image_markdown, answerIndex=None))

    await remove_images(admin, article)

    assert await is_downloadable(admin, image)


@pytest.mark.parametrize("field", ["q", "explanation"])
async def test_removed_image_stays_for_an_exam_whose_paper_was_deleted(
    admin, image, image_markdown, article, field
):
    paper_id = await create_paper(admin, build_questions(1, **{field: image_markdown}))
    body = build_exam_body([(await create_class(admin, []))["id"]], paper_id)
    (await admin.post("/class-exams", json=body)).raise_for_status()
    (await admin.delete(f"/exam-papers/{paper_id}")).raise_for_status()

    await remove_images(admin, article)

    assert await is_downloadable(admin, image)
