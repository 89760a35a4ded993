from http import HTTPStatus
from typing import Annotated
from urllib.parse import unquote
from uuid import UUID

from fastapi import APIRouter, Form, Query, UploadFile

from tallyport.dependencies import CurrentTime, DatabaseSession, StewardAccess
from tallyport.enums import Language
from tallyport.imports import batches, csv_files, rejected_rows, service
from tallyport.imports.parsing.decoding import Encoding
from tallyport.imports.schemas import CsvFile, ImportBatchResponse, ImportPreview, ImportRow
from tallyport.models.imports import ImportType
from tallyport.schemas import Page, PageParameters

router = APIRouter(prefix="/imports", tags=["imports"])


@router.post("/preview")
def preview_import(
    access: StewardAccess,
    session: DatabaseSession,
    now: CurrentTime,
    file: UploadFile,
    import_type: Annotated[ImportType, Form(alias="type")],
    encoding: Annotated[Encoding | None, Form()] = None,
) -> ImportPreview:
    """Validate a CSV file and keep it for an hour, without changing any figure."""
    return service.preview_import(
        session,
        zone=access.zone,
        import_type=import_type,
        # React Native percent-encodes the file name of a multipart part.
        file_name=unquote(file.filename or ""),
        content=file.file.read(),
        encoding=encoding,
        created_by=access.member.email,
        now=now,
    )


@router.post("/{batch_id}/commit")
def commit_import_batch(
    access: StewardAccess, session: DatabaseSession, now: CurrentTime, batch_id: UUID
) -> ImportBatchResponse:
    """Check a preview's duplicates again and store its valid rows. It is idempotent."""
    return service.commit_import_batch(session, zone=access.zone, batch_id=batch_id, now=now)


@router.delete("/{batch_id}", status_code=HTTPStatus.NO_CONTENT)
def delete_import_batch(access: StewardAccess, session: DatabaseSession, batch_id: UUID) -> None:
    """Remove the rows of a batch from the zone's figures, or discard a preview."""
    service.delete_import_batch(session, zone=access.zone, batch_id=batch_id)


@router.get("")
def list_import_batches(
    access: StewardAccess, session: DatabaseSession, page: Annotated[PageParameters, Query()]
) -> Page[ImportBatchResponse]:
    """List the committed and deleted batches, newest first."""
    return batches.list_import_batches(session, zone=access.zone, page=page)


@router.get("/template")
def get_import_template(
    access: StewardAccess,
    import_type: Annotated[ImportType, Query(alias="type")],
    language: Language = Language.ENGLISH,
) -> CsvFile:
    """Return a CSV file with the columns of an import type and example rows."""
    return csv_files.build_template_csv(import_type, language)


@router.get("/{batch_id}/rejected-rows")
def list_rejected_rows(
    access: StewardAccess,
    session: DatabaseSession,
    batch_id: UUID,
    page: Annotated[PageParameters, Query()],
) -> Page[ImportRow]:
    """List the rejected rows of a preview or a committed batch, in the file's order."""
    batch = batches.get_import_batch(session, zone_id=access.zone.id, batch_id=batch_id)
    return rejected_rows.list_rejected_rows(session, batch=batch, page=page)


@router.get("/{batch_id}/rejected-rows/csv")
def export_rejected_rows(
    access: StewardAccess,
    session: DatabaseSession,
    batch_id: UUID,
    language: Language = Language.ENGLISH,
) -> CsvFile:
    """Return the rejected rows as a CSV file that can be corrected and imported again."""
    batch = batches.get_import_batch(session, zone_id=access.zone.id, batch_id=batch_id)
    rows = rejected_rows.read_rejected_rows(session, batch=batch)
    return csv_files.build_rejected_rows_csv(batch, rows, language)
