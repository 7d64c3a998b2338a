"""Queues and ring groups, and their live figures for supervisors."""
