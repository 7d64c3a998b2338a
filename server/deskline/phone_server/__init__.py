"""The interface to the phone server that carries the media. It holds no call rules."""
