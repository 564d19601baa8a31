import asyncio
import json
import os
import re
from pathlib import Path

DOCUMENTATION_PATH = Path(__file__).parents[3] / "docs" / "integrations.md"


async def run_example(script, variables):
    process = await asyncio.create_subprocess_exec(
        "sh",
        "-ec",
        script,
        env={"PATH": os.environ["PATH"], **variables},
        stdout=asyncio.subprocess.PIPE,
    )
    output, _ = await process.communicate()
    assert process.returncode == 0, f"{script} printed {output}"
    return json.loads(output) if output else None


async def test_curl_examples_run_in_order(server_address, secret, member):
    scripts = re.findall(r"```sh\n(.*?)```", DOCUMENTATION_PATH.read_text(), re.DOTALL)
    variables = {"API_URL": server_address, "API_KEY": secret, "PERSON_ID": member.user_id}

    people, task, task_changes, form_changes, hour_changes, _ = [
        await run_example(script, variables) for script in scripts
    ]

    assert member.user_id in [person["id"] for person in people["items"]]
    assert task_changes["items"] == [task]
    assert form_changes == hour_changes == {"items": [], "cursor": 0, "hasMore": False}
    assert (await member.get("/tasks")).json()["items"] == []
