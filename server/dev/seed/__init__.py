"""The demo company. Each feature has one file, listed in `steps.py`."""
