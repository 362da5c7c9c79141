name: sticker-training
channels:
  - conda-forge
  - nodefaults
dependencies:
  - python=3.12
  - pytorch-cpu=2.10
  - py-opencv=4.13
  - numpy=2.5
  - pillow=12.3
  - onnx=1.21
  - cairosvg=2.9
  - ruff=0.16
  - mypy=1.20
