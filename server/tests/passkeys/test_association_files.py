async def test_ios_file_names_the_app(client, settings):
    response = await client.get("/.well-known/apple-app-site-association")

    assert response.json()["webcredentials"] == {"apps": [f"ABCDE12345.{settings.app_id}"]}


async def test_android_file_names_the_signing_certificate(client, settings):
    [statement] = (await client.get("/.well-known/assetlinks.json")).json()

    assert statement["target"] == {
        "namespace": "android_app",
        "package_name": settings.app_id,
        "sha256_cert_fingerprints": settings.android_certificate_fingerprints,
    }
