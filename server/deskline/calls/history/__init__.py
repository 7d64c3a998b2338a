"""The record that each user keeps of a call."""
