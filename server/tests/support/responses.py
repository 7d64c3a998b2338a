def get_error(response):
    """Returns the status code and the error code of an API error response."""
    return response.status_code, response.json()["code"]


def create_bearer_headers(tokens):
    return {"Authorization": f"Bearer {tokens['accessToken']}"}
