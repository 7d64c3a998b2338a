"""The production phone server: Asterisk, driven through ARI and SIP over WebSocket."""
