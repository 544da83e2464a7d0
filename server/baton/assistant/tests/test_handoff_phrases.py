import pytest

from baton.assistant.handoff_phrases import detect_handoff_reason
from baton.conversations.choices import HandoffReason


@pytest.mark.parametrize(
    "text",
    [
        "I would like to talk to a person, please",
        "Can I speak with someone from your team?",
        "hi\nAGENT!",
        "I want to talk\nto a human",
        "connect me to your manager",
        "Is there a real person there?",
        "I don't want to talk to a bot",
        "Quiero hablar con una persona",
        "pásame con un asesor",
        "Necesito que me atienda alguien",
        "quero falar com uma pessoa",
        "me passa pra um atendente",
        "Atendimento humano",
    ],
)
def test_request_for_person_is_detected(text):
    assert detect_handoff_reason(text) == HandoffReason.PERSON_REQUESTED


@pytest.mark.parametrize(
    "text",
    [
        "This is unacceptable",
        "I want to make a complaint",
        "Order 4821 arrived with a cracked pot",
        "You charged me twice",
        "Pésimo servicio",
        "La maceta llegó rota",
        "Quero fazer uma reclamação",
        "O vaso chegou todo quebrado",
    ],
)
def test_complaint_is_detected(text):
    assert detect_handoff_reason(text) == HandoffReason.COMPLAINT


@pytest.mark.parametrize(
    "text",
    [
        "Can I pay in person?",
        "How much is the workshop per person?",
        "Is it toxic to humans?",
        "Can someone else collect my order?",
        "Do you sell a rooting agent?",
        "What is your refund policy?",
        "¿Puede recogerlo otra persona?",
        "¿Cuánto cuesta por persona?",
        "A mesa é para quantas pessoas?",
        "Posso pagar pessoalmente?",
        "",
    ],
)
def test_ordinary_question_is_no_handoff(text):
    assert detect_handoff_reason(text) is None
