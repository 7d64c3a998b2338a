"""Sends input that Schemathesis generates from openapi.json, within and against the schema."""

import hypothesis
import pytest
import schemathesis
from requests import Request

from tests.faults.api.openapi import DOCUMENT, OPERATIONS

EXAMPLE_COUNT = 10


def generate_examples(strategy):
    """Hypothesis cannot await a request, so the examples are collected first."""
    examples = []

    @hypothesis.given(strategy)
    @hypothesis.settings(
        max_examples=EXAMPLE_COUNT,
        derandomize=True,
        deadline=None,
        suppress_health_check=list(hypothesis.HealthCheck),
    )
    def collect_example(example):
        examples.append(example)

    collect_example()
    return examples


@pytest.mark.parametrize("mode", schemathesis.GenerationMode)
async def test_generated_request_causes_no_internal_error(owner_client, values, mode):
    schema = schemathesis.openapi.from_dict(DOCUMENT)
    failures = []
    for operation in OPERATIONS:
        has_query = any(
            item["in"] == "query" for item in operation.definition.get("parameters", [])
        )
        if not (has_query or "requestBody" in operation.definition):
            continue
        strategy = schema[operation.path][operation.method].as_strategy(
            mode, path_parameters=values, headers={}
        )
        for case in generate_examples(strategy):
            arguments = case.as_transport_kwargs(base_url=str(owner_client.base_url))
            request = Request(**arguments).prepare()
            headers = {"Content-Type": request.headers.get("Content-Type", "")}
            response = await owner_client.request(
                request.method, request.url, content=request.body, headers=headers
            )
            if response.status_code == 500:
                failures.append((request.method, request.url, request.body))

    assert failures == []
