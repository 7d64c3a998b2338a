"""Audio and WebRTC parts that the fake phone server, simulated phones and tests share."""
