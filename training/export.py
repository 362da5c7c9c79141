"""Export a checkpoint as the ONNX model that the app bundles."""

import argparse
from pathlib import Path

import torch

from model import INPUT_SIZE_PX, StickerNetwork


def export_onnx(checkpoint_path: Path, output_path: Path) -> None:
    network = StickerNetwork()
    network.load_state_dict(torch.load(checkpoint_path))
    torch.onnx.export(
        network.eval(),
        (torch.zeros(1, 3, INPUT_SIZE_PX, INPUT_SIZE_PX),),
        output_path,
        input_names=["image"],
        output_names=["logits"],
        opset_version=17,
        dynamo=False,
    )


if __name__ == "__main__":
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("checkpoint_path", type=Path)
    parser.add_argument("output_path", type=Path)
    export_onnx(**vars(parser.parse_args()))
