import hashlib
from io import BytesIO
from typing import Any

import pypdfium2
from cryptography.hazmat.decrepit.ciphers.algorithms import ARC4
from cryptography.hazmat.primitives.ciphers import Cipher
from flask.testing import FlaskClient
from werkzeug.test import TestResponse

from tests.clients import get_json

ADMIN_TOKEN = "test-admin-token-test-admin-token"
# Narrow, so that it renders quickly.
NARROW_PAGE = (70, 700)
METADATA = {"title": "Final Exam", "subject": "math", "edition": "PEP", "grade": 7, "term": "final"}
# The padding of the PDF standard's password algorithm.
PASSWORD_PADDING = bytes.fromhex("28bf4e5e4e758a4164004e56fffa01082e2e00b6d0683e802f0ca9fe6453697a")


def create_pdf(*page_sizes: tuple[int, int]) -> bytes:
    document = pypdfium2.PdfDocument.new()
    for width, height in page_sizes:
        document.new_page(width, height)
    output = BytesIO()
    document.save(output)
    return output.getvalue()


def create_encrypted_pdf(user_password: bytes) -> bytes:
    """Create a blank page under the standard security handler, revision 2."""
    owner_entry, file_id, permissions = bytes(32), bytes(16), -4
    padded_password = (user_password + PASSWORD_PADDING)[:32]
    seed = padded_password + owner_entry + permissions.to_bytes(4, "little", signed=True) + file_id
    user_entry = encrypt_rc4(hashlib.md5(seed).digest()[:5], PASSWORD_PADDING)
    return f"""%PDF-1.4
1 0 obj <</Type/Catalog/Pages 2 0 R>> endobj
2 0 obj <</Type/Pages/Kids[3 0 R]/Count 1>> endobj
3 0 obj <</Type/Page/Parent 2 0 R/MediaBox[0 0 70 700]>> endobj
4 0 obj <</Filter/Standard/V 1/R 2/P {permissions}
/O<{owner_entry.hex()}>/U<{user_entry.hex()}>>> endobj
trailer <</Root 1 0 R/Encrypt 4 0 R/ID[<{file_id.hex()}><{file_id.hex()}>]>>
%%EOF""".encode()


def encrypt_rc4(key: bytes, content: bytes) -> bytes:
    return Cipher(ARC4(key), mode=None).encryptor().update(content)


def upload_paper(client: FlaskClient, pdf: bytes | None = None, **metadata: object) -> TestResponse:
    file = (BytesIO(create_pdf(NARROW_PAGE) if pdf is None else pdf), "paper.pdf")
    return client.post("/admin/library", data={**METADATA, **metadata, "file": file})


def add_paper(client: FlaskClient, pdf: bytes | None = None, **metadata: object) -> Any:
    return get_json(upload_paper(client, pdf, **metadata))


def list_titles(client: FlaskClient, **query: object) -> list[str]:
    listing = get_json(client.get("/library", query_string=query))
    return [paper["title"] for paper in listing["papers"]]
