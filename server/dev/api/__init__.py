"""The routes under /dev/api, with which the dev page and the tests control the server."""
