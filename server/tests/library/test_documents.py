import pytest

from tests.support.library import (
    create_category,
    create_document,
    list_documents,
    post_category,
    post_document,
)


@pytest.fixture
async def document(editor, category_id):
    return await create_document(editor, category_id)


@pytest.fixture
def document_url(document):
    return f"/library/documents/{document['id']}"


async def test_member_downloads_a_pdf(editor, student, category_id):
    file = await editor.upload_file("คู่มือ.pdf", b"%PDF-1.4")
    created = await create_document(editor, category_id, kind="pdf", fileId=file["id"])

    detail = (await student.get(f"/library/documents/{created['id']}")).json()

    assert (await student.root.get(detail["file"]["url"])).content == b"%PDF-1.4"


async def test_file_that_is_not_a_pdf_is_refused(editor, category_id):
    file = await editor.upload_file()

    response = await post_document(editor, category_id, kind="pdf", fileId=file["id"])

    assert response.json()["code"] == "library_pdf_required"


async def test_blank_article_is_refused(editor, category_id):
    assert (await post_document(editor, category_id, body=" \n")).json()["field"] == "body"


async def test_teacher_cannot_add_a_document(teacher, category_id):
    assert (await post_document(teacher, category_id)).status_code == 403


async def test_stale_edit_does_not_overwrite_a_newer_one(editor, admin, document, document_url):
    await admin.put(document_url, json={**document, "body": "ฉบับใหม่"})

    response = await editor.put(document_url, json={**document, "body": "ฉบับเก่า"})

    assert response.json()["code"] == "library_document_changed"


async def test_repeated_save_succeeds_and_makes_one_revision(editor, document, document_url):
    await editor.put(document_url, json={**document, "body": "ฉบับใหม่"})

    response = await editor.put(document_url, json={**document, "body": "ฉบับใหม่"})

    assert response.json()["revision"] == 2


async def test_deleted_document_is_hidden_until_restored(editor, student, document_url):
    await editor.delete(document_url)
    assert (await student.get(document_url)).status_code == 404
    assert await list_documents(student) == []

    await editor.post(f"{document_url}/restore")

    assert (await student.get(document_url)).status_code == 200


async def test_document_moves_to_another_category(editor, document_url):
    target_id = await create_category(editor, "คู่มือ")

    await editor.post(f"{document_url}/move", json={"categoryId": target_id})

    assert (await editor.get(document_url)).json()["category"] == "คู่มือ"


@pytest.mark.usefixtures("document")
async def test_category_with_documents_is_not_deleted(editor, category_id):
    response = await editor.delete(f"/library/categories/{category_id}")

    assert response.json()["code"] == "library_category_not_empty"


@pytest.mark.usefixtures("document")
async def test_deleted_category_moves_its_documents_to_another(editor, category_id):
    target_id = await create_category(editor, "คู่มือ")

    await editor.delete(f"/library/categories/{category_id}", params={"moveToId": target_id})

    [category] = (await editor.get("/library/categories")).json()
    assert (category["id"], category["documentCount"]) == (target_id, 1)


@pytest.mark.usefixtures("category_id")
async def test_category_name_is_unique(editor):
    assert (await post_category(editor, " ระเบียบ ")).json()["field"] == "name"


async def test_category_of_another_organisation_takes_no_document(outsider, category_id):
    assert (await post_document(outsider, category_id)).json()["code"] == "library_category_gone"


@pytest.mark.parametrize(
    "route",
    [
        "GET documents/{id}",
        "PUT documents/{id}",
        "DELETE documents/{id}",
        "POST documents",
        "POST documents/{id}/move",
        "POST documents/{id}/restore",
        "PUT categories/{categoryId}",
        "DELETE categories/{categoryId}",
    ],
)
async def test_record_of_another_organisation_is_not_found(outsider, document, route):
    method, path = route.format(**document).split()

    response = await outsider.request(method, f"/library/{path}", json={**document, "name": "A"})

    assert response.status_code == 404
