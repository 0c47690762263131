from uuid import UUID

from apiflask.fields import UploadFile
from pydantic import BaseModel, ConfigDict, Field

from reblank.jobs.models import JobState
from reblank.jobs.processor import JobErrorCode, JobKind
from reblank.schemas import ApiModel, Rectangle


class JobHeaders(BaseModel):
    # APIFlask passes headers by field name; the alias is the name in the OpenAPI document.
    model_config = ConfigDict(validate_by_name=True)

    idempotency_key: str = Field(alias="Idempotency-Key", pattern=r"^[!-~]{1,128}$")


class JobSubmission(ApiModel):
    image: UploadFile = Field(description="A JPEG or PNG of at most 4 MB and 3000 px.")
    kind: JobKind
    erase_handwriting: bool = Field(False, description="For `ocrWord`: erase before recognition.")


class ProcessingJob(ApiModel):
    model_config = ConfigDict(from_attributes=True)

    id: UUID
    kind: JobKind
    state: JobState
    result_key: str | None = Field(description="The JPEG or .docx, for `GET /objects/{key}`.")
    layout_key: str | None = Field(description="The layout document of an `ocrWord` job.")
    error_code: JobErrorCode | None
    spots: list[Rectangle] = Field(description="Where the eraser was least certain.")
