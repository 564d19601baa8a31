"""Runs the operations benchmark on two small schools, and checks what does not depend on time."""

import pytest

from benchmarks.harness import Benchmark, open_benchmark
from benchmarks.report import MAX_PAGE_STATEMENT_COUNT
from benchmarks.runner import import_suite_modules, measure_school
from rabiang.app import create_api
from rabiang.sockets import list_client_events


class UntimedBenchmark(Benchmark):
    async def list_database_process_ids(self):
        return []

    async def measure_calls(self, operation, repeat_count, prepare=None):
        return await self.measure_call(operation, await prepare(0) if prepare else 0, [])


async def measure_all_operations(room_count):
    async with open_benchmark(UntimedBenchmark) as benchmark:
        domains = await measure_school(benchmark, import_suite_modules("operations"), room_count)
    return {name: item for measurements in domains.values() for name, item in measurements.items()}


@pytest.fixture(scope="module")
async def small_school_measurements():
    return await measure_all_operations(room_count=2)


@pytest.fixture(scope="module")
async def large_school_measurements():
    return await measure_all_operations(room_count=4)


def test_every_operation_is_measured(small_school_measurements):
    paths = create_api().openapi()["paths"].values()
    expected_names = {operation["operationId"] for path in paths for operation in path.values()}
    expected_names |= {event.name for event in list_client_events()}

    measured_names = {item.operation_name for item in small_school_measurements.values()}

    assert expected_names - measured_names == set()


def test_statement_counts_do_not_grow_with_the_school(
    small_school_measurements, large_school_measurements
):
    grown_names = [
        name
        for name, small in small_school_measurements.items()
        if large_school_measurements[name].statement_count > small.statement_count
    ]

    assert grown_names == []


def test_pages_stay_within_the_statement_limit(large_school_measurements):
    counts_over_limit = {
        name: item.statement_count
        for name, item in large_school_measurements.items()
        if item.is_paginated and item.statement_count > MAX_PAGE_STATEMENT_COUNT
    }

    assert counts_over_limit == {}
