"""Synthetic sticker photos: composition.py draws scenes and camera.py photographs them."""
