from pydantic import Field

from app.schemas import CamelModel


class DataPackRelease(CamelModel):
    version: str = Field(description="Dot-separated integers, such as 1.1.0.2.")
    game_patch: str
    checksum: str = Field(description="The SHA-256 of the file, in lower-case hexadecimal.")
    url: str = Field(description="The absolute URL of the zip file.")
