"""GStreamer's RTSP server, on loopback and over TCP only. Prints its address once it listens."""
import argparse

import gi

gi.require_version("Gst", "1.0")
gi.require_version("GstRtsp", "1.0")
gi.require_version("GstRtspServer", "1.0")
from gi.repository import GLib, Gst, GstRtsp, GstRtspServer

parser = argparse.ArgumentParser(description=__doc__)
parser.add_argument("--port", default="0")
parser.add_argument("--auth", choices=["basic", "digest"])
parser.add_argument("--user", default="teacher")
parser.add_argument("--password", default="chalk")
options = parser.parse_args()

# The left quarter is red. In the rest, a white ball wanders over blue.
PICTURE = (
    "videotestsrc is-live=true pattern=ball background-color=0xff0000ff"
    " ! video/x-raw,format=I420,width=480,height=360,framerate=10/1,colorimetry=bt601"
    " ! videobox left=-160 fill=red"
    " ! video/x-raw,format=I420,colorimetry=bt601"
)
STREAMS = {
    "/live": "openh264enc gop-size=10 bitrate=2000000 ! h264parse ! rtph264pay config-interval=-1 pt=96",
    "/jpeg": "jpegenc ! rtpjpegpay",
}

Gst.init(None)
server = GstRtspServer.RTSPServer(address="127.0.0.1", service=options.port)

if options.auth:
    auth = GstRtspServer.RTSPAuth()
    token = GstRtspServer.RTSPToken()
    token.set_string("media.factory.role", "viewer")
    if options.auth == "basic":
        auth.add_basic(GstRtspServer.RTSPAuth.make_basic(options.user, options.password), token)
    else:
        auth.set_supported_methods(GstRtsp.RTSPAuthMethod.DIGEST)
        auth.add_digest(options.user, options.password, token)
    server.set_auth(auth)

for path, encoding in STREAMS.items():
    factory = GstRtspServer.RTSPMediaFactory()
    factory.set_launch(f"( {PICTURE} ! {encoding} name=pay0 )")
    factory.set_protocols(GstRtsp.RTSPLowerTrans.TCP)
    if options.auth:
        permissions = GstRtspServer.RTSPPermissions()
        for permission in ("access", "construct"):
            permissions.add_permission_for_role("viewer", f"media.factory.{permission}", True)
        factory.set_permissions(permissions)
    server.get_mount_points().add_factory(path, factory)

if not server.attach(None):
    raise SystemExit(f"Cannot listen on port {options.port}.")
print(f"rtsp://127.0.0.1:{server.get_bound_port()}/live", flush=True)
GLib.MainLoop().run()
