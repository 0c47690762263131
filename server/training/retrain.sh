#!/bin/sh
# Continues training from checkpoint.pt, then scores and exports the result. Arguments go to
# training.train; docs/eraser.md lists what must be in place first.
set -eu
cd "$(dirname "$0")/.."
python=training/.venv/bin/python
name=$(date +%Y%m%d-%H%M%S)

[ -f training/var/assets/cursive_ink.pickle ] || $python -m training.prepare
$python -m training.train "$name" --resume training/checkpoint.pt "$@"
$python -m training.average "training/var/runs/$name"/*.pt
$python -m training.export
$python -m training.validate
