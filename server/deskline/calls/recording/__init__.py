"""Call recording, from the tone to the stored file."""
