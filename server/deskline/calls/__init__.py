"""Call control. docs/calls.md describes the model that these modules share."""
