name: fermata-training
channels:
  - conda-forge
dependencies:
  - python=3.12
  - pytorch-cpu=2.13
  - numpy=2.5
  - scipy=1.18
  - pycairo
  - fonttools
  - mypy=1.20
  - ruff=0.16
