"""Keeps the channels and bridges of the phone server in step with the parties."""
