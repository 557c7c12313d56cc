import json
from io import BytesIO
from zipfile import ZipFile

from app.datapacks.publish import publish_file


def create_zip(contents_by_name):
    buffer = BytesIO()
    with ZipFile(buffer, "w") as archive:
        for name, content in contents_by_name.items():
            archive.writestr(name, content)
    return buffer.getvalue()


def serialize_manifest(version="1.1.0.2"):
    return json.dumps({"schemaVersion": 1, "version": version, "gamePatch": "1.1.0"})


def create_pack_zip(version="1.1.0.2", creatures_json='["SheepBall"]'):
    return create_zip(
        {"manifest.json": serialize_manifest(version), "creatures.json": creatures_json}
    )


async def publish_zip(settings, zip_bytes, file_name="pack.zip"):
    zip_path = settings.data_pack_directory.with_name(file_name)
    zip_path.write_bytes(zip_bytes)
    return await publish_file(settings, zip_path)
