from rabiang.files.limits import MAX_JSON_BYTES


async def test_health_route_answers(anonymous):
    assert (await anonymous.get("/health")).status_code == 204


async def test_mailed_link_forwards_to_the_app(anonymous):
    response = await anonymous.get("/open/reset-password?token=abc")

    assert response.headers["location"] == "rabiang://reset-password?token=abc"


async def test_nul_character_is_refused_as_invalid_input(admin):
    response = await admin.root.post("/orgs", json={"name": "a\u0000b", "type": "work"})

    assert (response.status_code, response.json()["code"]) == (422, "invalid_input")


async def test_malformed_cursor_is_refused(admin):
    response = await admin.get("/members", params={"cursor": "WzFd"})

    assert (response.status_code, response.json()["field"]) == (422, "cursor")


async def test_request_log_holds_no_search_text(admin, capsys):
    await admin.get("/members", params={"search": "somsri"})

    log = capsys.readouterr().out
    assert "list_members" in log
    assert "somsri" not in log


async def test_deeply_nested_json_is_refused(admin):
    content = "[" * 100_000 + "]" * 100_000

    response = await admin.root.post(
        "/orgs", content=content, headers={"Content-Type": "application/json"}
    )

    assert (response.status_code, response.json()["code"]) == (422, "invalid_input")


async def test_json_body_past_the_limit_is_refused(admin):
    response = await admin.root.post("/orgs", json={"name": "a" * MAX_JSON_BYTES})

    assert (response.status_code, response.json()["code"]) == (413, "request_too_large")
