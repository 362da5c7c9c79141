"""Pack permissively licensed icons, fonts and textures into one training archive.

Usage: pack_assets.py <node_modules_directory> <texture_directory> <output.zip>
texture_directory holds JPEG files and a licences.json that describes them.
"""

import argparse
import io
import json
import random
import re
import zipfile
from concurrent.futures import ProcessPoolExecutor
from pathlib import Path

import cairosvg
from PIL import Image

ICON_SIZE_PX = 256
ALLOWED_LICENCES = {"Apache-2.0", "MIT", "CC0-1.0", "OFL-1.1"}
# twemoji, fluent-emoji*, game-icons and hex-stickers are reserved for evaluation.
ICON_COUNT_LIMITS = {
    "noto": 1500,
    "noto-v1": 700,
    "fxemoji": 800,
    "logos": 1000,
    "devicon": 400,
    "flat-color-icons": 200,
    "icon-park": 400,
    "vscode-icons": 200,
    "circle-flags": 80,
    "mdi": 500,
    "simple-icons": 600,
    "ph": 300,
}


def render_icon(svg: str) -> bytes | None:
    """Return a cropped RGBA WebP, or None if svg is empty or unsupported by CairoSVG."""
    try:
        png = cairosvg.svg2png(svg.encode())
    except Exception:  # noqa: BLE001 (CairoSVG has no common exception type.)
        return None
    image = Image.open(io.BytesIO(png)).convert("RGBA")
    bounds = image.getchannel("A").point(lambda alpha: 255 * (alpha > 200)).getbbox()
    if bounds is None or min(bounds[2] - bounds[0], bounds[3] - bounds[1]) < 24:
        return None
    output = io.BytesIO()
    image.crop(bounds).save(output, "WEBP", quality=82, method=1)
    return output.getvalue()


def load_icon_documents(package_directory: Path, count_limit: int) -> list[str]:
    """Return at most count_limit SVG documents from an Iconify package."""
    icon_set = json.loads((package_directory / "icons.json").read_text())
    names = [name for name in icon_set["icons"] if not re.search("skin-tone|^flag|keycap", name)]
    documents = []
    for name in random.Random(0).sample(names, min(count_limit, len(names))):
        icon = {"left": 0, "top": 0, "width": 16, "height": 16, **icon_set}
        icon.update(icon_set["icons"][name])
        scale = ICON_SIZE_PX / max(icon["width"], icon["height"])
        documents.append(
            '<svg xmlns="http://www.w3.org/2000/svg" xmlns:xlink="http://www.w3.org/1999/xlink" '
            f'width="{round(icon["width"] * scale)}" height="{round(icon["height"] * scale)}" '
            f'viewBox="{icon["left"]} {icon["top"]} {icon["width"]} {icon["height"]}">'
            f"{icon['body'].replace('currentColor', '#000')}</svg>"
        )
    return documents


def read_package_licence(package_directory: Path) -> dict[str, str]:
    package = json.loads((package_directory / "package.json").read_text())
    if package["license"] not in ALLOWED_LICENCES:
        raise ValueError(f"{package['name']}: licence {package['license']} is not allowed")
    return {"source": f"npm:{package['name']}@{package['version']}", "licence": package["license"]}


def pack_assets(node_modules: Path, texture_directory: Path, output_path: Path) -> None:
    licences = json.loads((texture_directory / "licences.json").read_text())
    with zipfile.ZipFile(output_path, "w") as archive, ProcessPoolExecutor() as executor:
        for set_name, count_limit in ICON_COUNT_LIMITS.items():
            package_directory = node_modules / "@iconify-json" / set_name
            licence = read_package_licence(package_directory)
            documents = load_icon_documents(package_directory, count_limit)
            icons = [icon for icon in executor.map(render_icon, documents, chunksize=16) if icon]
            for index, icon in enumerate(icons):
                archive.writestr(f"icons/{set_name}_{index}.webp", icon)
            licences.append({**licence, "count": len(icons)})
        for package_directory in sorted((node_modules / "@fontsource").iterdir()):
            licences.append(read_package_licence(package_directory))
            for weight in (400, 700):
                for path in package_directory.glob(f"files/*-latin-{weight}-normal.woff"):
                    archive.write(path, f"fonts/{path.name}")
        for path in sorted(texture_directory.glob("*.jpg")):
            archive.write(path, f"textures/{path.name}")
        archive.writestr("licences.json", json.dumps(licences, indent=1))


if __name__ == "__main__":
    parser = argparse.ArgumentParser(description=__doc__)
    for argument_name in ("node_modules", "texture_directory", "output_path"):
        parser.add_argument(argument_name, type=Path)
    pack_assets(**vars(parser.parse_args()))
